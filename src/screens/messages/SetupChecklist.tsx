import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Card, DividedRows } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import type { Schemas } from '../../types/api';

/** The next steps for the administrator of a new hospital. */
export function SetupChecklist({ progress }: { progress: Schemas['SetupProgress'] }): ReactNode {
  const navigation = useNavigation();
  const steps = [
    {
      title: 'Import your assets',
      description: 'From an Excel or CSV inventory',
      icon: 'cloud-upload-outline',
      isDone: progress.hasAssets,
      onPress: () => navigation.navigate('AssetImport'),
    },
    {
      title: 'Add departments',
      description: 'An import can create them for you',
      icon: 'business-outline',
      isDone: progress.hasClinicalDepartments,
      onPress: () => navigation.navigate('People', { segment: 'departments' }),
    },
    {
      title: 'Add people',
      description: 'Engineers, ward staff and approvers',
      icon: 'people-outline',
      isDone: progress.hasOtherUsers,
      onPress: () => navigation.navigate('People'),
    },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <Card>
      <ItemHeading
        title="Set up your hospital"
        titleVariant="title"
        trailing={<Badge label={`${doneCount} of ${steps.length}`} tone="blue" />}
      />
      <ProgressBar fraction={doneCount / steps.length} />
      <DividedRows>
        {steps.map(({ title, description, icon, isDone, onPress }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={isDone ? 'Done' : description}
            leading={isDone ? <IconTile icon="checkmark" tone="green" /> : <IconTile icon={icon} />}
            onPress={onPress}
          />
        ))}
      </DividedRows>
    </Card>
  );
}
