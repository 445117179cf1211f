// The primitives use only Path, Circle and single-line Text with absolute coordinates, which
// react-native-svg draws alike on iOS and Android.
export {GridLine, Point, Series, TimeAxis} from './charts';
export {createRange, repeatValue} from './geometry';
export {Caption, Label, Labels, listOffsetLabels, listPartitionLabels} from './labels';
export {Area, Arrow, Bracket, Cross, Line, Links, Marker, Stroke} from './lines';
export {Backlogs, Bars, Box, Cells, Node} from './shapes';
export {Lane, Lifeline, Message} from './timelines';
