import { Loading } from './loading.jsx';
import { NotDownloaded } from './not-downloaded.jsx';

/**
 * Shows its children only once a `useRecords` result is whole. It goes around words that say there is nothing, which a
 * link opened during the first download would otherwise show.
 */
export function WhenDownloaded({ result, children }) {
  if (result.loading) return <Loading />;

  return result.complete ? children : <NotDownloaded downloading={result.downloading} />;
}
