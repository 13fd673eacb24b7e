import { formatPhone, readPhone } from '@voucher/core';
import type { Employee } from '@voucher/core/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/api/client';
import { useMerchantChange, useMerchantQuery } from '@/api/merchants';
import { Card, ListRow, OfflineBanner, QueryView, TextField, showToast } from '@/components';
import { RemoveButton } from './RemoveButton';
import { SaveButton } from './SaveButton';
import { TabPage } from './TabPage';
import { useFields } from './useFields';

export function EmployeesTab({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const employees = useMerchantQuery('GET /me/merchants/:id/employees', id);
  const form = useFields({ phone: '' }, ({ phone }) => {
    const { problem } = readPhone(phone);
    return { phone: problem && t(`signIn.phone.problems.${problem}`) };
  });
  const invitation = useMerchantChange(
    () => call('POST /me/merchants/:id/employees', { params: { id }, body: form.values }),
    ({ status }) => {
      form.reset();
      showToast(t(`merchant.employees.added.${status === 'Active' ? status : 'Invited'}`));
    },
  );
  const invite = (): void => {
    if (form.check()) invitation.mutate();
  };

  return (
    <TabPage>
      <OfflineBanner query={employees} />
      <Card>
        <TextField
          label={t('merchant.employees.phone')}
          hint={t('merchant.employees.intro')}
          keyboardType="phone-pad"
          onSubmitEditing={invite}
          {...form.field('phone')}
        />
        <SaveButton label={t('merchant.employees.invite')} change={invitation} onPress={invite} />
      </Card>
      <QueryView query={employees}>
        {({ items }) => (
          <Card flush>
            {items.map((employee) => (
              <EmployeeRow key={employee.id} employee={employee} />
            ))}
          </Card>
        )}
      </QueryView>
    </TabPage>
  );
}

function EmployeeRow({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation();
  const { role, status } = employee;
  const phone = formatPhone(employee.phone);
  const params = { id: employee.merchantId, employeeId: employee.id };
  return (
    <ListRow
      title={phone}
      subtitle={t(status === 'Invited' ? 'merchant.employees.invited' : `merchant.roles.${role}`)}
      value={
        role === 'Staff' && (
          <RemoveButton
            label={t('merchant.employees.remove')}
            accessibilityLabel={t('merchant.employees.removeLabel', { phone })}
            question={t('merchant.employees.removeTitle')}
            consequence={t('merchant.employees.removeBody', { phone })}
            remove={() => call('DELETE /me/merchants/:id/employees/:employeeId', { params })}
          />
        )
      }
    />
  );
}
