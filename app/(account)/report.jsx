import { Redirect, useLocalSearchParams } from 'expo-router';

import { ReportForm } from '@/components/safety/ReportForm';

export default function ReportScreen() {
	const { userId, name } = useLocalSearchParams();
	if (!userId || !name) return <Redirect href="/" />;
	return <ReportForm userId={userId} name={name} />;
}
