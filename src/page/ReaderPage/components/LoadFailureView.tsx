import {useTranslation} from 'react-i18next';
import {Button} from '../../../component/Button';
import {StatusView} from '../../../component/StatusView';

export function LoadFailureView({title, onRetry}: {title: string; onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <StatusView isError icon="alert-circle-outline" title={title}>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </StatusView>
  );
}
