import { viewsIn } from '../system/fabric.js';

/** @react-native-community/datetimepicker: dialogs on Android, and on iOS a view with wheels. */
export function datePicker(system) {
  let closeDialog;

  const dialog = { dismiss: async () => true, open: () => new Promise((resolve) => (closeDialog = resolve)) };

  function setPickerDate(day) {
    const noon = new Date(`${day}T12:00`);
    const chosen = { timestamp: noon.getTime(), utcOffset: -noon.getTimezoneOffset() };
    const { root, send } = system.app.fabric;

    if (system.isIos)
      send(
        viewsIn(root).find(({ type }) => type === 'RNDateTimePicker'),
        'topChange',
        chosen,
      );
    else closeDialog({ ...chosen, action: 'dateSetAction' });
  }

  return {
    controls: { setPickerDate },
    modules: () =>
      system.isIos
        ? {}
        : { RNCDatePicker: dialog, RNCMaterialDatePicker: {}, RNCMaterialTimePicker: {}, RNCTimePicker: dialog },
  };
}
