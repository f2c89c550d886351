const saveAhead = async () => {};

export default saveAhead;
