import { ErrorState } from './ErrorState';

/** Renders `children(data)` once `query` has data, even stale; else its error or `skeleton`. */
export function QueryContent({ query, skeleton, errorTitle, children }) {
	if (query.data !== undefined) return children(query.data);
	return query.error ? <ErrorState query={query} title={errorTitle} /> : skeleton;
}
