import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

export function useZodForm(schema, defaultValues) {
	return useForm({ resolver: standardSchemaResolver(schema), defaultValues });
}
