export function SampleDataBanner() {
	return null;
}
