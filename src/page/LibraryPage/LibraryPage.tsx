import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ActionSheet} from '../../component/ActionSheet';
import {AdSlot} from '../../component/AdSlot';
import {Button} from '../../component/Button';
import {usePickFile} from '../../component/hooks/usePickFile';
import {Screen} from '../../component/Screen';
import {TabHeader} from '../../component/TabHeader';
import {useLibrary} from '../../store/AppContext';
import {LibraryContent} from './components/LibraryContent';

export function LibraryPage() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasDocuments = useLibrary(state => Object.keys(state.documents).length > 0);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const importFile = usePickFile(file =>
    navigation.navigate('Import', {request: {kind: 'file', file}}),
  );
  const writeText = () => navigation.navigate('Editor');

  function openAddSheet(): void {
    Keyboard.dismiss();
    setIsAddSheetOpen(true);
  }

  return (
    <Screen hasBottomInset={false}>
      <TabHeader title={t('tabs.library')}>
        {hasDocuments && (
          <Button
            isCompact
            icon="plus"
            label={t('library.add')}
            narrowForm={{icon: 'plus', belowWidth: 380}}
            onPress={openAddSheet}
          />
        )}
      </TabHeader>
      <LibraryContent onImportFile={importFile} onWriteText={writeText} />
      <AdSlot placement="library" />
      <ActionSheet
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        title={t('library.addTitle')}
        actions={[
          {
            label: t('library.importFile'),
            description: t('library.formatList'),
            icon: 'file-import-outline',
            onSelect: importFile,
          },
          {
            label: t('library.pasteOrWrite'),
            description: t('library.pasteOrWriteHint'),
            icon: 'pencil-outline',
            onSelect: writeText,
          },
        ]}
      />
    </Screen>
  );
}
