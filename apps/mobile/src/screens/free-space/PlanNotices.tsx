import { LOSSES, type SpacePlan } from '@pare/contracts';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { describeLosses } from '../../utils/describe-losses';

export function PlanNotices({ plan }: { plan: SpacePlan }): ReactElement {
  const { t } = useTranslation('freeSpace');
  const { rounds, shortfall } = plan;
  const losses = useMemo(() => {
    const foundLosses = new Set(
      rounds.flatMap((round) => round.flatMap((candidate) => candidate.losses)),
    );
    return LOSSES.filter((loss) => foundLosses.has(loss));
  }, [rounds]);

  return (
    <>
      {shortfall === 'not-enough-space' && (
        <Banner
          icon="harddisk"
          tone="caution"
          title={t(rounds.length === 0 ? 'notices.noRoom' : 'notices.someTooLarge')}
          message={t('notices.noRoomMessage')}
        />
      )}
      {rounds.length > 1 && (
        <Banner
          icon="autorenew"
          tone="action"
          title={t('notices.rounds', { total: rounds.length })}
          message={t('notices.roundsMessage')}
        />
      )}
      {losses.length > 0 && (
        <Banner
          icon="alert-outline"
          tone="caution"
          title={t('notices.losses', { losses: describeLosses(losses) })}
          message={t('notices.lossesMessage')}
        />
      )}
    </>
  );
}
