import { type ReactNode, useState } from 'react';

import { PlanList } from './PlanList';
import { TaskList } from './TaskList';
import { ChipGroup } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { useSearch } from '../../hooks/useSearch';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import type { Option } from '../../utils/options';
import { hasRole } from '../../utils/roles';

type Segment = 'due' | 'done' | 'plans';

const TASK_SEGMENTS: Option<Segment>[] = [
  { value: 'due', label: 'To do' },
  { value: 'done', label: 'Finished' },
];
const ADMIN_SEGMENTS: Option<Segment>[] = [...TASK_SEGMENTS, { value: 'plans', label: 'Plans' }];

const CAN_CLOSE_OPTIONS = [
  { value: true, label: 'For me' },
  { value: undefined, label: 'All engineers' },
];

const ACTIVE_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: true, label: 'Active' },
  { value: false, label: 'Paused' },
];

const NO_OPEN_TASKS: EmptyStateProps = {
  icon: 'checkmark-done-outline',
  tone: 'green',
  title: 'No maintenance to do',
  message: 'Tasks appear here when a maintenance plan schedules them.',
};

const NO_FINISHED_TASKS: EmptyStateProps = {
  icon: 'clipboard-outline',
  title: 'Nothing finished yet',
  message: 'Each closed task is kept here with its checklist.',
};

export function MaintenanceScreen({ navigation }: ScreenProps<'Maintenance'>): ReactNode {
  const user = useCurrentUser();
  const isAdmin = hasRole(user, 'admin');
  const isEngineer = hasRole(user, 'engineer');
  const search = useSearch();
  const [segment, setSegment] = useState<Segment>('due');
  // The initial filter matches the counts on Messages and Me, which cover all tasks for an administrator.
  const [canClose, setCanClose] = useState(isEngineer && !isAdmin ? true : undefined);
  const [active, setActive] = useState<boolean>();
  const createAction = {
    label: 'New plan',
    onPress: () => navigation.navigate('MaintenanceTargetPicker'),
  };

  function clearPlanFilter(): void {
    search.setText('');
    setActive(undefined);
  }

  return (
    <StackScreen
      title="Maintenance"
      headerAction={isAdmin && <IconButton icon="add" {...createAction} />}
      headerControls={
        <>
          <SegmentedControl
            options={isAdmin ? ADMIN_SEGMENTS : TASK_SEGMENTS}
            value={segment}
            onChange={setSegment}
          />
          {segment === 'due' && isEngineer && (
            <ChipGroup options={CAN_CLOSE_OPTIONS} value={canClose} onChange={setCanClose} />
          )}
          {segment === 'plans' && (
            <>
              <SearchField
                placeholder="Name, asset number or model"
                value={search.text}
                onChange={search.setText}
              />
              <ChipGroup options={ACTIVE_OPTIONS} value={active} onChange={setActive} />
            </>
          )}
        </>
      }
    >
      {segment === 'due' && (
        <TaskList
          key={String(canClose)}
          filter={{ status: 'due', canClose }}
          emptyState={{ ...NO_OPEN_TASKS, action: isAdmin ? createAction : undefined }}
        />
      )}
      {segment === 'done' && (
        <TaskList filter={{ status: 'done' }} emptyState={NO_FINISHED_TASKS} />
      )}
      {segment === 'plans' && (
        <PlanList
          key={String(active)}
          filter={{ q: search.q, active }}
          createAction={createAction}
          onClearFilter={clearPlanFilter}
        />
      )}
    </StackScreen>
  );
}
