import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useConcealed } from '#src/hooks/use-concealed.js';
import { useServices } from '#src/hooks/use-services.js';

/** Hands `onFiles` the files that are dropped on the desk while this screen is in sight. With null it takes none. */
export function useDroppedFiles(onFiles) {
  const { files } = useServices();
  const focused = useIsFocused();
  const concealed = useConcealed();
  const take = useEffectEvent((dropped) => focused && !concealed && onFiles?.(dropped));

  useEffect(() => files.onDrop?.((dropped) => take(dropped)), [files]);
}
