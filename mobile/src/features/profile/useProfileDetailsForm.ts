import {
  createProfileDetailsInput,
  createProfileDetailsSchema,
  type ProfileDetails,
  type ProfileDetailsInput,
} from '@cairnwell/core/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type ProfileDetailsForm = UseFormReturn<ProfileDetailsInput, unknown, ProfileDetails>;

export function useProfileDetailsForm(initialDetails: ProfileDetails): ProfileDetailsForm {
  return useForm<ProfileDetailsInput, unknown, ProfileDetails>({
    resolver: (values, context, options) =>
      zodResolver(createProfileDetailsSchema(values.weightUnit))(values, context, options),
    defaultValues: createProfileDetailsInput(initialDetails),
  });
}
