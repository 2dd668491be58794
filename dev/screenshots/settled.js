/** Waits until a phone or the desk has drawn its screen and has nothing left to load. */
export async function settled(device) {
  await device.settle();
  await device.page
    .getByRole('progressbar', { name: /^(Loading|Cargando)/ })
    .first()
    .waitFor({ state: 'hidden' });
  await device.seesNo(/^(Downloading records|Descargando registros)/);
}
