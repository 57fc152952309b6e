import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ItemHeading } from '../../components/ItemHeading';
import { Row } from '../../components/layout/Row';
import { ROLES } from '../../constants/roles';
import type { Schemas } from '../../types/api';

interface Props {
  user: Pick<Schemas['Profile'], 'name' | 'departmentName' | 'roles'>;
  onPress?: () => void;
}

export function ProfileCard({ user, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      <ItemHeading
        leading={<Avatar name={user.name} />}
        title={user.name}
        subtitle={user.departmentName}
        trailing={onPress && <Icon name="chevron-forward" size={18} />}
      />
      <Row isWrapping>
        {user.roles.map((role) => (
          <Badge key={role} {...ROLES[role]} />
        ))}
      </Row>
    </Card>
  );
}
