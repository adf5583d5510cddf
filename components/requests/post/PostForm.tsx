import { router } from 'expo-router';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { useNotificationPrompt } from '@/components/notifications/useNotificationPrompt';
import { PhotoField } from '@/components/photos/PhotoField';
import { Banner, Button, FieldError, Header, playSuccessHaptic, Screen } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import type { Catalog, Vehicle } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';

import { AreaField } from './AreaField';
import { CategoryField } from './CategoryField';
import { getDescriptionExample } from './descriptionExamples';
import { buildPostSchema, getDefaultValues, type PostPresets, type PostValues } from './postValues';
import { PostVehicleFields } from './PostVehicleFields';
import { usePostRequest } from './usePostRequest';

const FIELD_NAMES = [
  ['plate', 'plate number'],
  ['make', 'make'],
  ['model', 'model'],
  ['category', 'category'],
  ['description', 'description'],
  ['photoUrls', 'photos'],
  ['area', 'area'],
] as const;

interface PostFormProps {
  title: string;
  catalog: Catalog;
  vehicles: Vehicle[];
  presets: PostPresets;
}

export function PostForm({ title, catalog, vehicles, presets }: PostFormProps) {
  const [defaultValues] = useState(() => getDefaultValues(vehicles, presets));
  const form = useForm<PostValues>({
    defaultValues,
    resolver: (values, ...rest) => {
      const vehicle = vehicles.find(({ id }) => id === values.vehicleId);
      return createResolver(buildPostSchema(vehicle))(values, ...rest);
    },
  });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const category = useController({ control, name: 'category' });
  const photos = useController({ control, name: 'photoUrls' });
  const area = useController({ control, name: 'area' });
  const leaveGuard = useLeaveGuard(isDirty);
  const postRequest = usePostRequest(vehicles);
  const promptForNotifications = useNotificationPrompt();

  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    const request = await postRequest(values);
    playSuccessHaptic();
    leaveGuard.allowLeaving();
    router.replace(`/requests/${request.id}`);
    promptForNotifications('request');
  });

  // The form is taller than the screen, so the footer names errors that may be scrolled out of view.
  const invalidNames = FIELD_NAMES.filter(([name]) => errors[name]).map(([, label]) => label);
  const invalidList = invalidNames.join(', ').replace(/, (?=[^,]+$)/, ' and ');
  const footer = (
    <>
      <FieldError message={invalidList && `Check the ${invalidList}.`} />
      <Button label="Post" isLoading={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <Screen header={<Header title={title} />} footer={footer} gap="lg">
      <PostVehicleFields form={form} vehicles={vehicles} firstVehicleId={defaultValues.vehicleId} />
      <CategoryField
        categories={catalog.categories}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      {category.field.value === 'accident-repair' && (
        <Banner
          tone="warning"
          icon="shield-outline"
          title="Tell your insurer first"
          message="Report an accident before any repair. See the steps."
          onPress={() => router.push('/accident-steps')}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label="Describe the problem"
        placeholder={`For example: ${getDescriptionExample(category.field.value)}`}
        characterLimit={LIMITS.RequestInput.description.maxLength}
        multiline
        autoCapitalize="sentences"
        autoComplete="off"
      />
      <PhotoField
        label="Photos (optional)"
        hint="A clear photo helps workshops quote accurately."
        maxCount={LIMITS.RequestInput.photoUrls.maxItems}
        value={photos.field.value}
        onChange={photos.field.onChange}
        error={photos.fieldState.error?.message}
      />
      <AreaField
        areas={catalog.areas}
        value={area.field.value}
        onChange={area.field.onChange}
        error={area.fieldState.error?.message}
      />
      {leaveGuard.sheet}
    </Screen>
  );
}
