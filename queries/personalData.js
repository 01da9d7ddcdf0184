import { useIsMutating, useMutation } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';

import { useAccount } from '@/hooks/useAccount';

import { removeOwnReadings } from './readings';
import { removeRoutes } from './routes';

const EXPORT_KEY = ['exportData'];

async function shareExport({ adapters: { files }, api }) {
	const fileName = `nearbeat-${lightFormat(Date.now(), 'yyyy-MM-dd')}.zip`;
	try {
		const { uri } = await api.downloadExport((request) =>
			files.downloadFile({ ...request, fileName }),
		);
		await files.shareZipFile(uri);
	} finally {
		await files.deleteDownloads();
	}
}

/** An export outlives its screen, so `isExporting` is also true on a screen opened later. */
export function useExportData() {
	const account = useAccount();
	const { mutate } = useMutation({
		mutationKey: EXPORT_KEY,
		mutationFn: () => shareExport(account),
	});
	const isExporting = useIsMutating({ mutationKey: EXPORT_KEY }) > 0;
	return { exportData: () => mutate(), isExporting };
}

export function useDeleteHealthHistory() {
	const { api, outbox, queryClient } = useAccount();
	return useMutation({
		async mutationFn() {
			await api.deleteHealthHistory();
			await outbox.discard(({ kind }) => kind === 'readings');
			await removeOwnReadings(queryClient);
		},
	});
}

export function useDeleteLocationHistory() {
	const { api, outbox, queryClient, trips } = useAccount();
	return useMutation({
		async mutationFn() {
			await api.deleteLocationHistory();
			await outbox.discard(({ kind }) => kind === 'locations');
			await removeRoutes(queryClient);
			await trips.store.setState({ recentDestinations: [] });
		},
	});
}
