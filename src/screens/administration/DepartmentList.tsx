import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { PagedList } from '../../components/layout/PagedList';
import { useDepartments } from '../../hooks/queries/departments';
import type { Schemas } from '../../types/api';
import { formatCount, joinDetails } from '../../utils/text';

export function DepartmentList({ q }: { q: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const query = useDepartments(q);
  return (
    <PagedList
      filterKey={q}
      query={query}
      items={query.data}
      getKey={(department) => department.id}
      renderItem={(department) => <DepartmentRow department={department} />}
      emptyState={{
        icon: 'search-outline',
        title: 'No matching departments',
        message: 'Check the spelling, or add it.',
        action: { label: 'Add department', onPress: () => navigation.navigate('DepartmentForm') },
      }}
    />
  );
}

const DepartmentRow = memo(function DepartmentRow({
  department,
}: {
  department: Schemas['Department'];
}): ReactNode {
  const navigation = useNavigation();
  const { name, isEquipmentDept, memberCount } = department;
  return (
    <Card onPress={() => navigation.navigate('DepartmentForm', { department })}>
      <ItemHeading
        leading={
          isEquipmentDept ? (
            <IconTile icon="construct-outline" tone="teal" />
          ) : (
            <IconTile icon="business-outline" />
          )
        }
        title={name}
        subtitle={joinDetails(
          isEquipmentDept ? 'Equipment' : 'Clinical',
          formatCount(memberCount, 'person', 'people'),
        )}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
    </Card>
  );
});
