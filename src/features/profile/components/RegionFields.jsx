import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FormField,
  QueryContent,
  SelectField,
  Skeleton,
  SkeletonBlock,
} from '../../../components';
import { sizes } from '../../../theme';
import { useRegions } from '../hooks/useRegions';
import { createRegionRules } from '../utils/profileRules';

/** The village select, under the district select when `hasDistrictField`. */
export function RegionFields(props) {
  const { t } = useTranslation();
  const regionsQuery = useRegions();
  return (
    <QueryContent query={regionsQuery} skeleton={<RegionSkeleton />}>
      {districts =>
        districts.length > 0 ? (
          <RegionSelects districts={districts} {...props} />
        ) : (
          <EmptyState
            icon="map-outline"
            tone="warning"
            title={t('profile.noRegions.title')}
            message={t('profile.noRegions.message')}
            action={{
              variant: 'secondary',
              icon: 'refresh',
              label: t('profile.noRegions.action'),
              isBusy: regionsQuery.isFetching,
              onPress: regionsQuery.refetch,
            }}
          />
        )
      }
    </QueryContent>
  );
}

function RegionSelects({ form, districts, hasDistrictField }) {
  const { t } = useTranslation();
  const districtName = useWatch({ control: form.control, name: 'district' });
  const district = districts.find(({ name }) => name === districtName);
  const villages = district?.villages ?? [];

  return (
    <>
      {hasDistrictField && (
        <FormField
          component={SelectField}
          control={form.control}
          name="district"
          label={t('domain.profileFields.district')}
          options={districts.map(convertToOption)}
          rules={{
            ...createRegionRules(districts),
            onChange: event => {
              // The iOS wheel also reports a value that was confirmed unchanged.
              if (event.target.value !== districtName)
                form.setValue('village', '');
            },
          }}
        />
      )}
      <FormField
        component={SelectField}
        control={form.control}
        name="village"
        label={t('domain.profileFields.village')}
        placeholder={district ? undefined : t('profile.fields.districtFirst')}
        options={villages.map(convertToOption)}
        rules={createRegionRules(villages)}
      />
    </>
  );
}

function convertToOption({ name }) {
  return { value: name, label: name };
}

function RegionSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="25%" />
      <SkeletonBlock height={sizes.input} />
      <SkeletonBlock width="25%" />
      <SkeletonBlock height={sizes.input} />
    </Skeleton>
  );
}
