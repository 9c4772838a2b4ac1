import {StyleSheet} from 'react-native';
import {radius, type ThemeColors} from '../design-system/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  iconSize?: number;
  color?: keyof ThemeColors;
}

export function IconButton({icon, label, iconSize, color, style, ...props}: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill},
});
