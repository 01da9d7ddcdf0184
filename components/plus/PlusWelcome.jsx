import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/useGoBack';

import { PlusBenefits } from './PlusBenefits';
import { PlusHeading } from './PlusHeading';

export function PlusWelcome() {
	const goBack = useGoBack();
	return (
		<Screen
			kind="sheet"
			header={<Header isSheet />}
			footer={<Button label="Continue" onPress={goBack} />}
		>
			<PlusHeading title="You have Plus" message="Thank you. It’s all ready to use." />
			<PlusBenefits />
		</Screen>
	);
}
