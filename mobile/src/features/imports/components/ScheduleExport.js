const ScheduleExport = () => null;

export default ScheduleExport;
