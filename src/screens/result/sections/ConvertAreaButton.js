import { useNavigation } from '@react-navigation/native';
import { useDeed } from '../../../hooks/useDeed.js';
import { ROUTES } from '../../../routes/routeNames.js';
import { CardAction } from '../fields/CardAction.js';

export function ConvertAreaButton({ label, area: { amountDecimal, isUncertain } }) {
  const navigation = useNavigation();
  const { analysis } = useDeed();
  return (
    <CardAction
      icon="swap-horizontal"
      label={label}
      onPress={() => navigation.navigate(ROUTES.converter, { analysisId: analysis.id, amountDecimal, isUncertain })}
    />
  );
}
