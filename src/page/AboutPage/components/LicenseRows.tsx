import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet} from '../../../component/BottomSheet';
import {GroupRow} from '../../../component/GroupRow';
import type {IconName} from '../../../component/Icon';
import {RowGroup} from '../../../component/RowGroup';
import {LICENSE_GROUPS, type LicenseGroup} from '../domain/licenses';
import {LicenseList} from './LicenseList';

const GROUP_ICONS: Record<LicenseGroup, IconName> = {
  fonts: 'format-font',
  data: 'ideogram-cjk-variant',
  libraries: 'code-braces',
};

export function LicenseRows() {
  const {t} = useTranslation();
  // `group` outlasts `isOpen`, so that the sheet keeps its content while it slides away.
  const [sheet, setSheet] = useState<{group: LicenseGroup; isOpen: boolean} | null>(null);
  return (
    <View>
      <RowGroup>
        {LICENSE_GROUPS.map(group => (
          <GroupRow
            key={group}
            icon={GROUP_ICONS[group]}
            label={t(`about.licenseGroups.${group}`)}
            onPress={() => setSheet({group, isOpen: true})}
          />
        ))}
      </RowGroup>
      {sheet && (
        <BottomSheet
          size="tall"
          title={t(`about.licenseGroups.${sheet.group}`)}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({...sheet, isOpen: false})}>
          <LicenseList group={sheet.group} />
        </BottomSheet>
      )}
    </View>
  );
}
