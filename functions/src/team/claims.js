/**
 * Sets a member's agency and role on her Firebase account. Claims in a custom token would outlive a demotion, so none
 * go there.
 */
export async function grantClaims(auth, { id, agencyId, role }) {
  await auth.createUser({ uid: id }).catch((error) => {
    if (error.code !== 'auth/uid-already-exists') throw error;
  });
  await auth.setCustomUserClaims(id, { agencyId, role });
}

export async function signInTokenFor(auth, user) {
  await grantClaims(auth, user);

  return auth.createCustomToken(user.id);
}
