import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Loaded from './Loaded';
import { NearEndContext } from './NearEndContext';

/** Draws a `useList` in all its states: `empty` when it has nothing, else `children(items)`, with more as one scrolls. */
const PagedList = ({ list, empty, skeleton, children }) => {
  const { t } = useTranslation();
  const nearEnd = useContext(NearEndContext);
  const { items, hasMore, loadMore } = list;
  useEffect(() => {
    nearEnd.add(loadMore);
    return () => {
      nearEnd.delete(loadMore);
    };
  }, [nearEnd, loadMore]);

  return (
    <Loaded read={list} skeleton={skeleton}>
      {() => (
        <>
          {items.length ? children(items) : empty}
          {hasMore && <Button kind="secondary" label={t('common.showMore')} onPress={loadMore} />}
        </>
      )}
    </Loaded>
  );
};

export default PagedList;
