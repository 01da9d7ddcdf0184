import FolderArchive from 'lucide-react-native/icons/folder-archive';
import HeartOff from 'lucide-react-native/icons/heart-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { View } from 'react-native';

import { DeleteHistoryRow } from '@/components/privacy/DeleteHistoryRow';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { List, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import {
	useDeleteHealthHistory,
	useDeleteLocationHistory,
	useExportData,
} from '@/queries/personalData';

export default function YourDataScreen() {
	const { exportData, isExporting } = useExportData();
	const deleteHealthHistory = useDeleteHealthHistory();
	const deleteLocationHistory = useDeleteLocationHistory();

	return (
		<Screen
			header={<Header title="Your data" />}
			offlineMessage="Exporting and deleting need a connection."
		>
			<Section
				title="Export"
				note="The file shows your health and where you’ve been, so take care where you send it."
			>
				<View className="rounded-card bg-card pt-1">
					<ListRow
						icon={FolderArchive}
						title="Everything in one zip"
						description="Your profile, spreadsheets of your readings and messages (CSV), and your routes (GPX)"
					/>
					<Button
						label={isExporting ? 'Preparing your file…' : 'Export my data'}
						isLoading={isExporting}
						className="mx-3.5 mb-3.5 mt-1"
						onPress={exportData}
					/>
				</View>
			</Section>
			<Section
				title="Delete"
				note="Your account, friends and chats stay. We never keep readings or routes for more than 90 days."
			>
				<List>
					<DeleteHistoryRow
						subject="health"
						icon={HeartOff}
						description="Every reading in Nearbeat"
						warning="Your readings so far disappear for you and your friends, and won’t be imported again. Steps and sleep start again tomorrow. Your phone’s health app isn’t changed. This can’t be undone."
						mutation={deleteHealthHistory}
					/>
					<DeleteHistoryRow
						subject="location"
						icon={MapPinOff}
						description="Every route and past trip"
						warning="Your routes, past trips and recent destinations are deleted. Friends you share with will still see where you go next, and a trip you’re on continues. This can’t be undone."
						mutation={deleteLocationHistory}
					/>
				</List>
			</Section>
		</Screen>
	);
}
