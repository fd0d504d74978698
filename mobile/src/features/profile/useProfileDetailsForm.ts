import {
  createProfileDetailsSchema,
  type ProfileDetails,
  type ProfileDetailsInput,
} from '@cairnwell/core/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type ProfileDetailsForm = UseFormReturn<ProfileDetailsInput, unknown, ProfileDetails>;

export function useProfileDetailsForm(
  defaultValues: ProfileDetailsInput,
  maintenanceMinKg: number | null,
): ProfileDetailsForm {
  return useForm<ProfileDetailsInput, unknown, ProfileDetails>({
    resolver: (values, context, options) =>
      zodResolver(createProfileDetailsSchema(values.weightUnit, maintenanceMinKg))(
        values,
        context,
        options,
      ),
    defaultValues,
  });
}
