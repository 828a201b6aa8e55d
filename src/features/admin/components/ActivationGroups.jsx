import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../components';
import { joinWithDots } from '../../../utils/format';

/** Renders the active `items` and then the deactivated ones, each non-empty group under its label. */
export function ActivationGroups({ items, renderGroup }) {
  const { t } = useTranslation();
  const groups = {
    active: items.filter(item => item.active),
    deactivated: items.filter(item => !item.active),
  };
  return Object.entries(groups)
    .filter(([, group]) => group.length > 0)
    .map(([name, group]) => (
      <Fragment key={name}>
        <SectionLabel>
          {joinWithDots(t(`admin.${name}`), group.length)}
        </SectionLabel>
        {renderGroup(group)}
      </Fragment>
    ));
}
