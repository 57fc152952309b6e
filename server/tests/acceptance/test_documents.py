from tests.support.client import create_client
from tests.support.images import create_image, download_image, upload_document


def test_uploaded_invoice_appears_under_the_assets_documents(admin, nurse, asset):
    upload = upload_document(
        create_client(admin), asset, create_image((600, 800)), docType="invoice"
    )

    client = create_client(nurse)
    [document] = client.get(f"/assets/{asset.id}/documents").json["items"]
    assert upload.status_code == 201
    assert document == upload.json
    assert document["docType"] == "invoice"
    assert download_image(client, document["url"]).size == (600, 800)
