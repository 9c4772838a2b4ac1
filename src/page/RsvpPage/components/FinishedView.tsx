import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../component/Button';
import {useAnnouncement} from '../../../component/hooks/useAnnouncement';
import {StatusView} from '../../../component/StatusView';

export function FinishedView({wordCount, onReadAgain}: {wordCount: number; onReadAgain(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('rsvp.finishedTitle'));
  return (
    <StatusView
      icon="check"
      title={t('rsvp.finishedTitle')}
      message={t('rsvp.finishedMessage', {count: wordCount})}>
      <Button icon="replay" label={t('rsvp.readAgain')} onPress={onReadAgain} />
      <Button
        variant="secondary"
        label={t('rsvp.backToText')}
        onPress={() => navigation.goBack()}
      />
    </StatusView>
  );
}
