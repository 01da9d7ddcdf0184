export const PLOT_HEIGHT = 120;
/** Room above the plot for the top tick's label and for a mark centred on it. */
export const PLOT_TOP = 10;
/** Room beside the outer columns for marks that are wider than a column. */
export const PLOT_INSET = 2;
export const Y_AXIS_WIDTH = 28;
const X_AXIS_HEIGHT = 22;
export const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + X_AXIS_HEIGHT;
