// The most that the app and the server accept. Each is well above real use. firestore.rules repeats the two text lengths.
export const limits = {
  shortText: 200,
  longText: 10_000,
  itemsPerPush: 500,
  itemLength: 200_000,
  alertsClearedAtOnce: 100,
  importBytes: 20 * 1024 * 1024,
  importRecords: 20_000,
  importFiles: 1000,
};
