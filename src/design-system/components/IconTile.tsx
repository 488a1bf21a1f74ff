import type { ReactNode } from 'react';
import { Icon, type IconName } from '../icons/Icon';
import { useTheme } from '../theme';
import type { Status } from '../tokens/colors';
import { Column } from './Layout';

interface Props {
  icon: IconName;
  status?: Status;
  size?: number;
}

export function IconTile({
  icon,
  status = 'info',
  size = 36,
}: Props): ReactNode {
  const { colors } = useTheme();
  const tile = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: colors.tints[status],
  };
  return (
    <Column align="center" justify="center" style={tile}>
      <Icon name={icon} ink={status} size={size / 2} />
    </Column>
  );
}
