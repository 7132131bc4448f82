import type { Job } from '@pare/contracts';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { describeJobProblem, describeJobSizes } from './describe-job';

export function JobSummary({ job }: { job: Job }): ReactElement {
  const problem = describeJobProblem(job);
  return (
    <>
      <AppText variant="caption" color="muted">
        {describeJobSizes(job)}
      </AppText>
      {problem && (
        <AppText variant="caption" color={problem.tone}>
          {problem.text}
        </AppText>
      )}
    </>
  );
}
