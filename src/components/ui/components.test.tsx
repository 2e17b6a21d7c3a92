import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

import '@/i18n';

import { ActionSheet } from './ActionSheet';
import { InputBox } from './InputBox';
import { OptionSheet } from './OptionSheet';
import { PagedList } from './PagedList';
import { QueryState } from './QueryState';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { Text } from './Text';

beforeEach(() => jest.useFakeTimers());

const advanceTime = (durationMs: number) => act(() => void jest.advanceTimersByTime(durationMs));

describe('Sheet', () => {
  const renderSheets = (openTitle: string) =>
    ['Second', 'First'].map((title) => (
      <Sheet key={title} title={title} isOpen={title === openTitle} onClose={jest.fn()} />
    ));

  it('dismisses the keyboard of the screen behind it', () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

    render(<>{renderSheets('First')}</>);

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  it('is not presented while another sheet is closing', () => {
    render(<>{renderSheets('First')}</>);
    advanceTime(0);

    screen.rerender(<>{renderSheets('Second')}</>);
    advanceTime(200);

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('is presented once the other sheet has closed', () => {
    render(<>{renderSheets('First')}</>);
    advanceTime(0);

    screen.rerender(<>{renderSheets('Second')}</>);
    advanceTime(300);

    expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Second')]);
  });
});

describe('ActionSheet', () => {
  function Menu({ onShare }: { onShare: () => void }) {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <ActionSheet
        title="Menu"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[{ label: 'Share', icon: 'share', onPress: onShare }]}
      />
    );
  }

  it('runs the action only after the sheet has closed', () => {
    const onShare = jest.fn();
    render(<Menu onShare={onShare} />);
    advanceTime(0);

    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    advanceTime(200);
    expect(onShare).not.toHaveBeenCalled();

    advanceTime(100);
    expect(onShare).toHaveBeenCalledTimes(1);
  });
});

describe('OptionSheet', () => {
  it('says so when the search matches no option', () => {
    const options = Array.from({ length: 9 }, (_, index) => ({
      value: `${index}`,
      label: `Box ${index}`,
    }));
    render(
      <OptionSheet
        isOpen
        title="Container"
        options={options}
        value={null}
        onChange={jest.fn()}
        onClose={jest.fn()}
      />,
    );
    advanceTime(0);

    fireEvent.changeText(screen.getByLabelText('Search'), 'rail');

    expect(screen.getByText('Nothing matches “rail”.')).toBeOnTheScreen();
  });
});

describe('SelectField', () => {
  function pickValue(value: string) {
    const handlers = { onChange: jest.fn(), onClear: jest.fn() };
    const options = [
      { value: 'bags', label: 'Bags' },
      { value: 'coats', label: 'Coats' },
    ];
    render(<SelectField label="Category" options={options} value="bags" {...handlers} />);
    fireEvent.press(screen.getByRole('button', { name: 'Category: Bags' }));
    advanceTime(0);
    fireEvent(screen.getByTestId('picker'), 'valueChange', value);
    return handlers;
  }

  it('reports the picked value', () => {
    expect(pickValue('coats').onChange).toHaveBeenCalledWith('coats');
  });

  it('clears the value when the empty item is picked', () => {
    expect(pickValue('').onClear).toHaveBeenCalledTimes(1);
  });
});

describe('QueryState', () => {
  it('refetches when a failed query is retried', () => {
    const refetch = jest.fn();
    render(
      <QueryState query={{ data: undefined, isError: true, refetch }}>{() => null}</QueryState>,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps showing loaded data when a refetch fails', () => {
    render(
      <QueryState query={{ data: 'Coat', isError: true, refetch: jest.fn() }}>
        {(title) => <Text>{title}</Text>}
      </QueryState>,
    );

    expect(screen.getByText('Coat')).toBeOnTheScreen();
  });
});

describe('InputBox', () => {
  it('defers autoFocus on Android until a sheet has opened', () => {
    const system = jest.replaceProperty(Platform, 'OS', 'android');
    const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    render(<InputBox autoFocus aria-label="Name" />);
    system.restore();
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);

    advanceTime(1000);

    expect(focus).toHaveBeenCalledTimes(1);
  });
});

describe('PagedList', () => {
  function renderList(paging: { hasNextPage: boolean; isFetchNextPageError?: boolean }) {
    const fetchNextPage = jest.fn();
    const rows = ['Coat', 'Scarf'];
    render(
      <PagedList
        query={{ data: rows, isError: false, refetch: jest.fn(), fetchNextPage, ...paging }}
        rows={rows}
        keyExtractor={(row) => row}
        renderRow={(row) => <Text>{row}</Text>}
        empty={null}
      />,
    );
    advanceTime(1000);
    return fetchNextPage;
  }

  it('loads the next page when the end of the list is in view', () => {
    expect(renderList({ hasNextPage: true })).toHaveBeenCalledTimes(1);
  });

  it('requests nothing after the last page', () => {
    expect(renderList({ hasNextPage: false })).not.toHaveBeenCalled();
  });

  it('retries a page that failed', () => {
    const fetchNextPage = renderList({ hasNextPage: true, isFetchNextPageError: true }).mockClear();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(fetchNextPage).toHaveBeenCalledTimes(1);
  });
});
