const AttendancePrompt = () => null;

export default AttendancePrompt;
