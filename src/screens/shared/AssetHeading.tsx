import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AssetIcon } from '../../components/AssetIcon';
import { Badge, type BadgeProps } from '../../components/Badge';
import { ItemHeading } from '../../components/ItemHeading';
import { Row } from '../../components/layout/Row';
import type { AssetCategory } from '../../constants/assets';

// The icon and two words of the name, at font scale 1.
const MIN_HEADING_WIDTH = 210;

interface Props {
  name: string;
  category: AssetCategory;
  subtitle: string;
  badge: BadgeProps;
}

/** The top of a detail screen. The badge moves to its own line where it would crowd the name. */
export function AssetHeading({ name, category, subtitle, badge }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping>
      <View style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}>
        <ItemHeading
          leading={<AssetIcon category={category} />}
          title={name}
          titleVariant="title"
          subtitle={subtitle}
        />
      </View>
      <Badge {...badge} />
    </Row>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, flexShrink: 1 } });
