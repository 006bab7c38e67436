import { type ComponentProps, useMemo } from 'react';
import { getPosterFrame } from '../../animation/locate-cartoon-frame';
import { Playhead } from '../../editor/playhead';
import { CartoonCanvas } from './CartoonCanvas';

/** Shows the frame that stands for the cartoon. */
export function PosterCanvas(
  props: Omit<ComponentProps<typeof CartoonCanvas>, 'playhead'>,
): React.JSX.Element {
  const frame = getPosterFrame(props.cartoon);
  const playhead = useMemo(() => {
    const posterPlayhead = new Playhead();
    posterPlayhead.seekFrame(frame);
    return posterPlayhead;
  }, [frame]);
  return <CartoonCanvas {...props} playhead={playhead} />;
}
