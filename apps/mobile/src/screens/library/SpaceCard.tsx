import type { SpaceGoal, SpaceSurvey } from '@pare/contracts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { useEngineState } from '../../stores/engine-store';
import { formatBytes } from '../../utils/format';

interface CardText {
  title: string;
  subtitle: string;
}

function describeGoal({ freedBytes, targetBytes, step }: SpaceGoal): CardText {
  return {
    title: t('freeSpace:goal.progress', {
      freed: formatBytes(freedBytes),
      target: formatBytes(targetBytes),
    }),
    subtitle: t(`library:spaceCard.steps.${step}`),
  };
}

function describeSurvey(survey: SpaceSurvey | null): CardText {
  if (survey === null || survey.savingBytes === 0) {
    return {
      title: t('freeSpace:title'),
      subtitle: t(
        survey?.isComplete ? 'library:spaceCard.seeUsage' : 'library:spaceCard.measuring',
      ),
    };
  }
  const size = formatBytes(survey.savingBytes);
  return {
    title: t(
      survey.isComplete ? 'library:spaceCard.estimate' : 'library:spaceCard.partialEstimate',
      { size },
    ),
    subtitle: t('library:spaceCard.pickAmount'),
  };
}

export function SpaceCard(): ReactElement {
  const navigation = useAppNavigation();
  const survey = useEngineState((engine) => engine.spacePlanner.getSurvey());
  const goal = useEngineState((engine) => engine.spacePlanner.getGoal());
  return (
    <RowCard>
      <ListRow
        icon="leaf"
        tone="saving"
        {...(goal ? describeGoal(goal) : describeSurvey(survey))}
        onPress={() => navigation.navigate('FreeSpace')}
      />
    </RowCard>
  );
}
