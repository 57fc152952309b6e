import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TaskHeading } from './TaskHeading';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { DetailBody } from '../../components/layout/DetailBody';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { Schemas } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { formatDate } from '../../utils/dates';

const PASS_BADGE: BadgeProps = { label: 'Pass', tone: 'green', icon: 'checkmark' };
const FAIL_BADGE: BadgeProps = { label: 'Fail', tone: 'red', icon: 'close' };

interface Props {
  task: Schemas['PmTask'];
  query: QueryState;
}

/** A read-only task: a finished one, or an open one that this user cannot close. */
export function TaskRecord({ task, query }: Props): ReactNode {
  const navigation = useNavigation();
  const { results, ticketId } = task;

  return (
    <DetailBody
      query={query}
      footer={
        ticketId && (
          <Button
            label={`View ticket #${task.ticketNumber}`}
            onPress={() => navigation.navigate('TicketDetail', { ticketId })}
          />
        )
      }
    >
      <TaskHeading task={task} />
      {task.doneAt ? (
        <Card>
          <DetailRow label="Done by" value={task.doneByName} />
          <DetailRow label="Done on" value={formatDate(task.doneAt)} />
          <DetailRow label="Was due" value={formatDate(task.dueDate)} />
          <DetailRow label="Next due" value={task.nextDue && formatDate(task.nextDue)} />
        </Card>
      ) : (
        <Notice
          tone="blue"
          message={`Only ${task.assigneeName ?? 'an engineer'} can close this task.`}
        />
      )}
      <SectionHeader title="Checklist" />
      <RowGroup>
        {task.checklist.map((label, index) => (
          <ListRow
            key={index}
            title={label}
            trailing={results && <Badge {...(results[index] ? PASS_BADGE : FAIL_BADGE)} />}
          />
        ))}
      </RowGroup>
      {task.note ? (
        <>
          <SectionHeader title="Note" />
          <Card>
            <Text>{task.note}</Text>
          </Card>
        </>
      ) : null}
    </DetailBody>
  );
}
