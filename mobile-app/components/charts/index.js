export { BarChart } from './BarChart.jsx';
export { DonutChart } from './DonutChart.jsx';
export { LineChart } from './LineChart.jsx';
