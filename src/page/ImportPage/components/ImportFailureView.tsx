import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../component/Button';
import {usePickFile} from '../../../component/hooks/usePickFile';
import type {IconName} from '../../../component/Icon';
import {StatusView} from '../../../component/StatusView';
import type {ImportFailure} from '../domain/importFailure';

const FAILURE_ICONS: Record<ImportFailure, IconName> = {
  tooLarge: 'weight',
  noTextPdf: 'file-image-outline',
  noText: 'file-hidden',
  protected: 'file-lock-outline',
  corrupt: 'file-alert-outline',
  unsupported: 'file-question-outline',
  tooComplex: 'file-alert-outline',
  storageFull: 'database-alert-outline',
};

export function ImportFailureView({failure}: {failure: ImportFailure}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const pickFile = usePickFile(file =>
    navigation.dispatch(StackActions.replace('Import', {request: {kind: 'file', file}})),
  );
  const isAboveLibrary = navigation.getState()?.routes.at(-2)?.name === 'Tabs';
  const goBack = () =>
    navigation.dispatch(
      isAboveLibrary ? StackActions.popTo('Tabs', {screen: 'Library'}) : StackActions.pop(),
    );
  return (
    <StatusView
      isError
      icon={FAILURE_ICONS[failure]}
      title={t(`import.error.${failure}`)}
      message={t(`import.hint.${failure}`)}>
      <Button icon="file-import-outline" label={t('import.chooseAnother')} onPress={pickFile} />
      <Button
        variant="secondary"
        label={t(isAboveLibrary ? 'import.backToLibrary' : 'common.back')}
        onPress={goBack}
      />
    </StatusView>
  );
}
