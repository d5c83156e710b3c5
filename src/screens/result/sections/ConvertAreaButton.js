import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../routes/routeNames.js';
import { CardAction } from '../fields/CardAction.js';

export function ConvertAreaButton({ label, area: { amountDecimal, isUncertain } }) {
  const navigation = useNavigation();
  return (
    <CardAction
      icon="swap-horizontal"
      label={label}
      onPress={() => navigation.navigate(ROUTES.converter, { amountDecimal, isUncertain })}
    />
  );
}
