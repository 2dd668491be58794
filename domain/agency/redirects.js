// Where an agency's sign-in page returns to the app. The scheme is registered in android/app/build.gradle and
// ios/Porchlight/Info.plist.
export const APP_REDIRECT = 'app.porchlight.care:/oauth';

// For a server that registers only addresses with `://`. It has a path because Microsoft adds a slash to an address without one.
export const APP_REDIRECT_WITH_HOST = 'app.porchlight.care://oauth/redirect';

// Where it returns to the desk: this page under the desk's own address.
export const DESK_RETURN_PAGE = 'signed-in.html';
