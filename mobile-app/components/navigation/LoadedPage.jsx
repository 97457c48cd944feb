import { Loaded } from '../feedback/Loaded.jsx';
import { Page } from './Page.jsx';

/**
 * For a screen that draws its own Page, as `children(data)`. Until then this one stands in, loading
 * or failed, or showing `missing` if the query found nothing.
 */
export function LoadedPage({ title, query, ghost, missing, children }) {
  if (query.data) return children(query.data);
  return (
    <Page title={title}>
      <Loaded query={query} ghost={ghost}>
        {() => missing}
      </Loaded>
    </Page>
  );
}
