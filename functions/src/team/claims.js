/**
 * Sets a member's agency and role on her Firebase account. Claims in a custom token would outlive a demotion, so these
 * do not go there.
 */
export async function grantClaims(auth, { id, agencyId, role }) {
  await auth.createUser({ uid: id }).catch((error) => {
    if (error.code !== 'auth/uid-already-exists') throw error;
  });
  await auth.setCustomUserClaims(id, { agencyId, role });
}

/** The token that signs one phone in. Its `signedInAt` stays in every ID token that this phone gets, and in no other phone's. */
export async function signInTokenFor(auth, user, signedInAt = Date.now()) {
  await grantClaims(auth, user);

  return auth.createCustomToken(user.id, { signedInAt });
}
