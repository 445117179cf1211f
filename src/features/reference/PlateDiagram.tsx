import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {createStyleHook, RADIUS} from '../../ui/theme';
import {DIAGRAMS} from './diagrams';
import {CANVAS} from './diagrams/primitives/geometry';
import {IsThumbnailContext} from './diagrams/primitives/paint';
import type {ReferencePlate} from './plates';

const VIEW_BOX_WIDTH = CANVAS.width + 2 * CANVAS.margin;
const VIEW_BOX_HEIGHT = CANVAS.height + 2 * CANVAS.margin;
const VIEW_BOX = `${-CANVAS.margin} ${-CANVAS.margin} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`;
const ASPECT_RATIO = VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT;

type DiagramProps = {plate: ReferencePlate};

function DiagramCanvas({plate}: DiagramProps): ReactNode {
  const Diagram = DIAGRAMS[plate.imageAsset];
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Diagram />
    </Svg>
  );
}

export function PlateDiagram({plate}: DiagramProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={plate.diagramSummary} style={styles.diagram}>
      <View style={styles.canvas}>
        <DiagramCanvas plate={plate} />
      </View>
    </View>
  );
}

export function PlateThumbnail({plate}: DiagramProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.thumbnail}>
      <IsThumbnailContext value={true}>
        <DiagramCanvas plate={plate} />
      </IsThumbnailContext>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  diagram: {width: '100%', maxWidth: 440, alignSelf: 'center'},
  // A separate view, because Yoga applies `aspectRatio` to the width before `maxWidth` limits it.
  canvas: {width: '100%', aspectRatio: ASPECT_RATIO},
  thumbnail: {
    width: 80,
    height: 56,
    padding: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
