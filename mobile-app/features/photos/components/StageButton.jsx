import { IconButton } from '../../../components/index.js';
import { withAlpha } from '../../../constants/theme.js';
import { makeStyles } from '../../../hooks/index.js';

/** A round button that can be seen on any photo. */
export function StageButton({ style, ...props }) {
  return <IconButton variant="plain" tone="onStage" style={[useStyles().button, style]} {...props} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  button: {
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: withAlpha(colors.onStage, 0.22),
    backgroundColor: withAlpha(colors.stage, 0.5),
  },
}));
