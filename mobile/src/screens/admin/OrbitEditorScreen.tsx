import { ORBIT_STALE_AGE_DAYS } from '@atiya/core/astronomy/iss/orbitAge';
import { importFileSchema } from '@atiya/core/schemas/importFile';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FileTextField } from '@/components/form/FileTextField';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { OrbitStatusCard } from '@/features/iss/OrbitStatusCard';
import { formatEpoch } from '@/features/iss/orbitText';
import { useOrbitImport } from '@/features/iss/useOrbitImport';
import { UserFacingError } from '@/services/ApiError';
import { showToast } from '@/state/toastStore';

export function OrbitEditorScreen(): ReactElement {
  const navigation = useNavigation();
  const orbitImport = useOrbitImport();
  const form = useForm({
    initialValues: { text: '' },
    schema: importFileSchema,
    async onSubmit(file) {
      const { importedEpochAt, activeEpochAt } = await orbitImport.submit(file);
      if (importedEpochAt === activeEpochAt) return;
      throw new UserFacingError(
        `This orbit is dated ${formatEpoch(importedEpochAt)}. The newer one stays in use.`,
      );
    },
    onSuccess() {
      showToast('Orbit updated');
      navigation.goBack();
    },
  });

  return (
    <FormScreenLayout
      eyebrow="Admin"
      title="Space Station orbit"
      subtitle={`Update it every ${ORBIT_STALE_AGE_DAYS} days to keep passes on time.`}
      form={form}
      submitLabel="Update orbit"
    >
      <OrbitStatusCard />
      <FileTextField
        name="text"
        label="TLE or OMM JSON"
        placeholder={'ISS (ZARYA)\n1 25544U …\n2 25544 …'}
        hint="From a file with several satellites, the newest orbit of the ISS (25544) is taken."
      />
    </FormScreenLayout>
  );
}
