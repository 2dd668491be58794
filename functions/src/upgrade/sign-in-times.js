// A token from 1.0.0 does not say when its phone signed in. Counting from the upgrade gives each such phone the full notice.
export const signInTimesStep = {
  title: 'Start the 30 days of the phones that are signed in',
  collection: 'users',

  upgrade(unit, user) {
    if (!user.assumedSignInAt) unit.put('users', { ...user, assumedSignInAt: unit.now });
  },
};
