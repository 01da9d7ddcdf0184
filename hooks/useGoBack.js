import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen, also when a link opened it with nothing beneath. */
export function useGoBack() {
	const router = useRouter();
	return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
