import { type ReactNode, useState } from 'react';

import { FileCard } from './FileCard';
import { type QuestionName, QUESTIONS } from './importQuestions';
import { buildDryRun, type StepProps } from './importSteps';
import { StartJobBar } from './StartJobBar';
import { Card, RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ChoiceRow, ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { ImportJob } from '../../hooks/queries/assetImports';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinDetails } from '../../utils/text';

const MAX_INLINE_NAME_COUNT = 5;

export function QuestionStep({ draft, job, name }: StepProps & { name: QuestionName }): ReactNode {
  const { icon, getTitle, answers } = QUESTIONS[name];
  const [answer, setAnswer] = useState(draft.options[name]);
  const title = getTitle(job);
  useAnnouncement(title);

  return (
    <ScrollBody
      footer={
        <StartJobBar
          label="Continue"
          isDisabled={answer === undefined}
          getRequest={() => buildDryRun(draft, { [name]: answer })}
        />
      }
    >
      <FileCard draft={draft} job={job} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={icon} tone="amber" />}
          title={title}
          titleVariant="heading"
          subtitle={describeCause(job, name)}
        />
        {answers.map(({ value, label, description }) => (
          <ChoiceRow
            key={label}
            title={label}
            titleVariant="heading"
            subtitle={description}
            isChecked={value === answer}
            onPress={() => setAnswer(value)}
          />
        ))}
      </RowGroup>
      {name === 'createDepartments' && job.unknownDepartments.length > MAX_INLINE_NAME_COUNT && (
        <>
          <SectionHeader title="In the file, but not in Wardfix yet" />
          <Card>
            {job.unknownDepartments.map((departmentName) => (
              <Text key={departmentName}>{departmentName}</Text>
            ))}
          </Card>
        </>
      )}
    </ScrollBody>
  );
}

function describeCause(job: ImportJob, name: QuestionName): string | null {
  if (name === 'createDepartments') {
    return job.unknownDepartments.length > MAX_INLINE_NAME_COUNT
      ? 'They are listed below.'
      : joinDetails(...job.unknownDepartments);
  }
  return (
    job.errorValue &&
    `Row ${job.errorRowNumber} has “${job.errorValue}”, which can be read in more than one way.`
  );
}
