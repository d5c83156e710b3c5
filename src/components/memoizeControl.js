import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/** As memo, except that a new function in the prop handlerName causes no render. Control calls the latest one. */
export function memoizeControl(handlerName, Control) {
  const MemoizedControl = memo(Control);
  return function StableHandlerControl(props) {
    const callLatestHandler = useLatestCallback(props[handlerName]);
    const stableProps = { ...props, [handlerName]: callLatestHandler };
    return <MemoizedControl {...stableProps} />;
  };
}
