export const WidgetPreviews = () => null;
