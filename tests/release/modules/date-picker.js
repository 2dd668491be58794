/** The Android dialogs of @react-native-community/datetimepicker. On iOS the picker is a view. */
export function datePicker({ isIos }) {
  let answer = null;

  const dialog = {
    dismiss: async () => true,
    open: () => new Promise((resolve) => (answer = resolve)),
  };

  return {
    controls: { answerDateDialog: (result) => answer(result) },
    modules: () =>
      isIos
        ? {}
        : { RNCDatePicker: dialog, RNCMaterialDatePicker: {}, RNCMaterialTimePicker: {}, RNCTimePicker: dialog },
  };
}
