import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionNote } from '../../components/calculator/ActionNote.js';
import { DIAGONAL_STARTS } from '../../models/plot/plotSides.js';

/** Names the diagonal's corners and offers the other pair, because only one diagonal lies inside a concave plot. */
export const DiagonalHint = memo(function DiagonalHint({ diagonalStart, onChange }) {
  const { t } = useTranslation();
  const otherStart = DIAGONAL_STARTS.find((start) => start !== diagonalStart);
  return (
    <ActionNote
      text={t('plot.diagonalHint', { direction: t(`plot.diagonalDirections.${diagonalStart}`) })}
      actionLabel={t('plot.switchDiagonal')}
      onPress={() => onChange('diagonalStart', otherStart)}
    />
  );
});
