import { ErrorState } from './ErrorState';

/** Renders `children(data)` once `query` has data, even stale; else its error or `skeleton`. */
export function QueryContent({ query, skeleton, errorTitle, isErrorInline, children }) {
	if (query.data !== undefined) return children(query.data);
	if (!query.error) return skeleton;
	return <ErrorState query={query} title={errorTitle} isInline={isErrorInline} />;
}
