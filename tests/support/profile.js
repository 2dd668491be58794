// Goes from the main tabs to one tab of a client's profile.
export async function openClient(phone, tab, name = 'Eleanor Vance') {
  await phone.tap('Clients', 'tab');
  await phone.tap(name);
  await phone.tap(tab, 'tab');
}
